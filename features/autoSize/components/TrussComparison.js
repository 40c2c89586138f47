import { TRUSS_TYPES } from '@saoek/engine/calculators/truss/inputs.js';
import { drawTrussRatios } from '@saoek/engine/calculators/truss/drawings.js';
import { formatFixed } from '@saoek/engine/utils/format.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { FittedDiagram } from '../../../components/diagram/FittedDiagram';
import { useSearchTask } from '../hooks/useSearchTask';
import { SearchStatus } from './SearchStatus';

const DIAGRAM_HEIGHT = 124;

function TrussTypeCard({ outcome: { inputs, result, meetsLimits }, rank, onApply }) {
  const { t } = useTranslation('truss');
  const typeName = t(`option.trussType.${inputs.trussType}`);
  const draw = useCallback((viewport) => drawTrussRatios(result, viewport), [result]);
  const applyButton = (
    <Button
      variant="link"
      label={t('autoSize:apply')}
      aria-label={`${t('autoSize:apply')} ${typeName}`}
      onPress={() => onApply(inputs)}
    />
  );
  return (
    <Card isFlush testID="truss-type">
      <ListRow
        title={`${rank}. ${typeName}`}
        subtitle={t('autoSize:trussMass', { mass: formatFixed(result.steelMass, 0) })}
        trailing={meetsLimits ? applyButton : <Badge status="fail" label={t('fail')} />}
      />
      <FittedDiagram draw={draw} height={DIAGRAM_HEIGHT} label={typeName} />
    </Card>
  );
}

/** Sizes every truss type under the same `options`, and ranks those that pass by mass. */
export function TrussComparison({ inputs, options, onApply }) {
  const { t } = useTranslation('truss');
  const [trussType, setTrussType] = useState(TRUSS_TYPES[0]);
  const task = useSearchTask(async (search) => {
    const outcomes = [];
    for (const candidateType of TRUSS_TYPES) {
      setTrussType(candidateType);
      const outcome = await search('truss', { ...inputs, trussType: candidateType }, options);
      if (!outcome) return null;
      outcomes.push(outcome);
    }
    return outcomes.sort(
      (first, second) => second.meetsLimits - first.meetsLimits || first.result.steelMass - second.result.steelMass,
    );
  });
  return (
    <SearchStatus task={task} title={t('autoSize:sizingType', { type: t(`option.trussType.${trussType}`) })}>
      {(outcomes) =>
        outcomes.map((outcome, index) => (
          <TrussTypeCard key={outcome.inputs.trussType} outcome={outcome} rank={index + 1} onApply={onApply} />
        ))
      }
    </SearchStatus>
  );
}
