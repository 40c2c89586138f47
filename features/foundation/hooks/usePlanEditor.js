import { formatPointId } from '@saoek/engine/calculators/foundation/grid.js';
import { MAXIMUM_FOOTING_COUNT } from '@saoek/engine/calculators/foundation/inputs.js';
import { useFormikContext } from 'formik';
import * as Haptics from 'expo-haptics';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { showToast } from '../../../hooks/useToast';
import { useEditor } from '../../calculation/hooks/useEditor';
import { listEmptyPoints, placeFootings } from '../services/planEdits';

const MAXIMUM_UNDO_COUNT = 50;
const INITIAL_SESSION = { selectedIds: [], isMultiSelect: false, history: [], lastEditKey: null };

// The selection and history of each project outlive the Plan tab, which unmounts while the results show.
const useSessions = create(() => ({}));

function updateSession(projectId, getChanges) {
  useSessions.setState((sessions) => {
    const session = sessions[projectId] ?? INITIAL_SESSION;
    return { [projectId]: { ...session, ...getChanges(session) } };
  });
}

function recordHistory(projectId, { spacingsX, spacingsY, footings, link }, editKey) {
  updateSession(projectId, ({ history, lastEditKey }) =>
    editKey && editKey === lastEditKey
      ? {}
      : {
          history: [...history, { spacingsX, spacingsY, footings, link }].slice(-MAXIMUM_UNDO_COUNT),
          lastEditKey: editKey,
        },
  );
}

/** Returns `editPlan(getValues, editKey?)`, an undoable `setValues`. Successive edits with one `editKey` undo together. */
export function useEditPlan() {
  const projectId = useEditor().project.id;
  const { setValues } = useFormikContext();
  return useCallback(
    (getValues, editKey = null) =>
      setValues((values) => {
        recordHistory(projectId, values, editKey);
        return getValues(values);
      }),
    [projectId, setValues],
  );
}

/** Returns the selection of the plan and the actions that the canvas and the list share. */
export function usePlanEditor() {
  const { t } = useTranslation('foundation');
  const projectId = useEditor().project.id;
  const { values, setValues } = useFormikContext();
  const editPlan = useEditPlan();
  const session = useSessions((sessions) => sessions[projectId] ?? INITIAL_SESSION);
  const { isMultiSelect, history } = session;
  const { footings } = values;
  const footingIds = useMemo(() => footings.map(formatPointId), [footings]);
  const selectedIds = useMemo(
    () => footingIds.filter((id) => session.selectedIds.includes(id)),
    [footingIds, session.selectedIds],
  );
  const selectFootings = (ids) => updateSession(projectId, () => ({ selectedIds: ids, lastEditKey: null }));

  function addFootings(points, nextSelectedIds) {
    if (footings.length + points.length > MAXIMUM_FOOTING_COUNT) {
      showToast({ message: t('validation.tooManyFootings', { maximum: MAXIMUM_FOOTING_COUNT }) });
      return;
    }
    const template = footings[footingIds.indexOf(selectedIds[0])] ?? footings[0];
    editPlan((current) => placeFootings(current, points, template));
    selectFootings(nextSelectedIds);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }

  /** Places a footing on an empty point; else selects or deselects the footing. `isAdditive` keeps the selection. */
  function pressPoint(pointId, isAdditive = isMultiSelect) {
    const keptIds = isAdditive ? selectedIds.filter((id) => id !== pointId) : [];
    if (!footingIds.includes(pointId)) {
      addFootings(
        listEmptyPoints(values).filter((point) => formatPointId(point) === pointId),
        [...keptIds, pointId],
      );
      return;
    }
    const isDeselecting = selectedIds.includes(pointId) && (isAdditive || selectedIds.length === 1);
    selectFootings(isDeselecting ? keptIds : [...keptIds, pointId]);
    Haptics.selectionAsync();
  }

  function undoEdit() {
    setValues((current) => ({ ...current, ...history.at(-1) }));
    updateSession(projectId, () => ({ history: history.slice(0, -1), lastEditKey: null }));
  }

  return {
    footingIds,
    selectedIds,
    isMultiSelect,
    canUndo: history.length > 0,
    selectFootings,
    pressPoint,
    undoEdit,
    fillGrid: () => addFootings(listEmptyPoints(values), []),
    toggleMultiSelect: () => updateSession(projectId, () => ({ isMultiSelect: !isMultiSelect })),
  };
}
