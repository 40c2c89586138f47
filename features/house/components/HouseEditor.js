import { DEFAULT_HOUSE, houseSchema } from '@saoek/engine/house/parameters.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { SaveFailedBanner } from '../../calculation/components/SaveFailedBanner';
import { useDraftPersistence } from '../../calculation/hooks/useDraftPersistence';
import { useAiGate } from '../../plan/hooks/useAiGate';
import { useEntitlement } from '../../plan/hooks/useEntitlement';
import { formatUnitsLeft } from '../../plan/services/planText';
import { ProjectHeader } from '../../projects/components/ProjectHeader';
import { useGeneration } from '../hooks/useGeneration';
import { DesignTab } from './DesignTab';
import { GalleryTab } from './GalleryTab';
import { GenerateFooter } from './GenerateFooter';
import { GenerationCard } from './GenerationCard';
import { RenderingViewer } from './RenderingViewer';

const TAB_IDS = ['design', 'gallery'];

/** `renderings` are those of `project`, from `listRenderings`. */
export function HouseEditor({ project, renderings }) {
  const { t } = useTranslation('house');
  const { entitlement } = useEntitlement();
  const gate = useAiGate('renderHouse');
  const { generate, unfinished, hasRequested } = useGeneration(project.id, renderings);
  const isGenerating = Boolean(unfinished) && !unfinished.error;

  const [values, setValues] = useState(() => JSON.parse(project.inputs));
  const { hasSaveFailed, retrySave } = useDraftPersistence(project, { values, setValues });
  const house = { ...DEFAULT_HOUSE, ...values };

  const [tabId, selectTab] = useState(hasRequested || renderings.length > 0 ? 'gallery' : 'design');
  const [viewedId, setViewedId] = useState(null);
  const viewedRendering = renderings.find(({ id }) => id === viewedId);

  function generateWhenAllowed(parameters) {
    Keyboard.dismiss();
    setViewedId(null);
    gate.runWhenAllowed(() => {
      generate(parameters);
      selectTab('gallery');
    });
  }

  function reuseParameters(parameters) {
    setValues(parameters);
    setViewedId(null);
    selectTab('design');
  }

  const renderingProps = { projectName: project.name, isGenerating, onVary: generateWhenAllowed };
  return (
    <>
      <ProjectHeader
        project={project}
        detail={formatUnitsLeft(t, entitlement) ?? t(hasSaveFailed ? 'notSaved' : 'saved')}
        hasBorder={false}
      />
      <UnderlineTabs
        tabs={TAB_IDS.map((id) => ({ id, label: t(`tab.${id}`) }))}
        selectedId={tabId}
        onSelect={selectTab}
      />
      {hasSaveFailed && <SaveFailedBanner onRetry={retrySave} />}
      {tabId === 'design' ? (
        <>
          <DesignTab house={house} onChange={setValues} />
          <GenerateFooter
            restriction={gate.restriction}
            isValid={houseSchema.safeParse(house).success}
            isGenerating={isGenerating}
            onPress={() => generateWhenAllowed(house)}
          />
        </>
      ) : (
        <GalleryTab
          renderings={renderings}
          generationCard={
            unfinished && (
              <GenerationCard unfinished={unfinished} onRetry={() => generateWhenAllowed(unfinished.house)} />
            )
          }
          onDesign={() => selectTab('design')}
          onOpen={setViewedId}
          {...renderingProps}
        />
      )}
      {viewedRendering && (
        <RenderingViewer
          rendering={viewedRendering}
          onReuse={reuseParameters}
          onClose={() => setViewedId(null)}
          {...renderingProps}
        />
      )}
      {gate.sheet}
    </>
  );
}
