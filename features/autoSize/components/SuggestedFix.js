import { getCalculator } from '@saoek/engine';
import { formatChange, formatRatio } from '@saoek/engine/utils/format.js';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import { useEditor } from '../../calculation/hooks/useEditor';
import { getTotalMass } from '../../calculation/services/totalMass';
import { useApplySections } from '../hooks/useApplySections';
import { useSearchTask } from '../hooks/useSearchTask';
import { compareGroups } from '../services/sizingChanges';
import { describeSizingFailure } from '../services/sizingText';
import { SearchStatus } from './SearchStatus';

/** Changes only the groups that fail if that is enough, and otherwise any group. */
async function findLightestFix(search, tool, { inputs, groups, checks }) {
  const lockedGroupIds = groups
    .map((group) => group.groupId)
    .filter((groupId) => checks.every((check) => check.groupId !== groupId || check.pass));
  if (lockedGroupIds.length > 0 && lockedGroupIds.length < groups.length) {
    const outcome = await search(tool, inputs, { lockedGroupIds });
    if (outcome === null || outcome.meetsLimits) return outcome;
  }
  return search(tool, inputs);
}

function FixRow({ tool, result }) {
  const { t } = useTranslation(tool);
  const applySections = useApplySections();
  const task = useSearchTask((search) => findLightestFix(search, tool, result));

  function renderFix(outcome) {
    if (!outcome.meetsLimits) return <Banner tone="warning" message={describeSizingFailure(t, tool, outcome.result)} />;
    const changes = compareGroups(result, outcome.result).filter((change) => change.isChanged);
    const massChange = formatChange(getTotalMass(outcome.result) - getTotalMass(result));
    return (
      <Card isFlush>
        <ListRow
          leading={<Icon name="flash-outline" color={colors.primary} />}
          title={t('autoSize:fixPasses', { ratio: formatRatio(outcome.result.maxRatio), massChange })}
          subtitle={changes.map(({ groupId, after }) => `${t(`group.${groupId}`)}: ${after.section}`).join(' · ')}
          trailing={
            <Button
              variant="link"
              label={t('autoSize:apply')}
              testID="apply-fix"
              onPress={() => applySections(outcome.inputs)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <SearchStatus task={task} title={t('autoSize:searchingFix')}>
      {renderFix}
    </SearchStatus>
  );
}

/** Offers the lightest passing sections under a fresh result that fails. */
export function SuggestedFix() {
  const { project, tool, result, isFresh } = useEditor();
  if (!isFresh || result.pass || !getCalculator(tool).sizing) return null;
  return <FixRow key={project.inputs} tool={tool} result={result} />;
}
