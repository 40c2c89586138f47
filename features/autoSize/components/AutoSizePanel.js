import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { sheetContentStyle } from '../../../components/common/Sheet';
import { UnderlineTabs } from '../../../components/common/UnderlineTabs';
import { colors, spacing } from '../../../constants/theme';
import { useSearchTask } from '../hooks/useSearchTask';
import { hasChanges } from '../services/sizingChanges';
import { DEFAULT_LIMITS, parseLimits } from '../services/sizingLimits';
import { LimitsForm } from './LimitsForm';
import { SearchStatus } from './SearchStatus';
import { SizingOutcome } from './SizingOutcome';
import { TrussComparison } from './TrussComparison';

function Pane({ footer, children }) {
  return (
    <>
      <BottomSheetScrollView contentContainerStyle={sheetContentStyle} keyboardShouldPersistTaps="handled">
        {children}
      </BottomSheetScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

function SectionsPane({ tool, beforeResult, options, priceList, onApply }) {
  const { t } = useTranslation('autoSize');
  const task = useSearchTask((search) => search(tool, beforeResult.inputs, options));
  const canApply = !task.isSearching && task.data?.meetsLimits && hasChanges(beforeResult, task.data.result);
  return (
    <Pane
      footer={
        <Button
          icon="checkmark"
          label={t('apply')}
          testID="apply-sections"
          disabled={!canApply}
          onPress={() => onApply(task.data.inputs)}
        />
      }
    >
      <SearchStatus task={task} title={t('searching')}>
        {(outcome) => <SizingOutcome tool={tool} beforeResult={beforeResult} outcome={outcome} priceList={priceList} />}
      </SearchStatus>
    </Pane>
  );
}

/** The content of the Auto-size sheet. A search starts whenever its tab opens, under the limits of that moment. */
export function AutoSizePanel({ tool, beforeResult, priceList, onApply }) {
  const { t } = useTranslation('autoSize');
  const [limits, setLimits] = useState(DEFAULT_LIMITS);
  const [selectedTabId, selectTab] = useState('sections');
  const { options, issues } = parseLimits(limits);
  const tabId = options ? selectedTabId : 'limits';
  const tabs = ['sections', ...(tool === 'truss' ? ['types'] : []), 'limits'].map((id) => ({
    id,
    label: t(`pane.${id}`),
  }));

  return (
    <>
      <UnderlineTabs tabs={tabs} selectedId={tabId} onSelect={(id) => options && selectTab(id)} />
      {tabId === 'sections' && (
        <SectionsPane
          tool={tool}
          beforeResult={beforeResult}
          options={options}
          priceList={priceList}
          onApply={onApply}
        />
      )}
      {tabId === 'types' && (
        <Pane>
          <TrussComparison inputs={beforeResult.inputs} options={options} onApply={onApply} />
        </Pane>
      )}
      {tabId === 'limits' && (
        <Pane
          footer={
            <Button
              icon="flash-outline"
              label={t('searchWithLimits')}
              disabled={!options}
              onPress={() => selectTab('sections')}
            />
          }
        >
          <LimitsForm
            tool={tool}
            groupIds={beforeResult.groups.map((group) => group.groupId)}
            limits={limits}
            issues={issues}
            onChange={setLimits}
          />
        </Pane>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
