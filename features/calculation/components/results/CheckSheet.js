import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { getRatioStatus } from '@saoek/engine/checks.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../../components/common/Badge';
import { Banner } from '../../../../components/common/Banner';
import { Button } from '../../../../components/common/Button';
import { Sheet, sheetContentStyle } from '../../../../components/common/Sheet';
import { Text } from '../../../../components/common/Text';
import { colors, statusStyles } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import {
  describeFailure,
  formatCheckRatio,
  formatCheckTitle,
  formatCheckValues,
  formatGroupName,
  formatGroupSection,
  formatMemberName,
  joinDetails,
} from '../../services/resultText';
import { CheckRow } from './CheckRow';
import { StepList } from './StepList';

function CheckSteps({ tool, check, getExplanation, onShowMemberChecks }) {
  const { t } = useTranslation(tool);
  const steps = useMemo(() => getExplanation().getSteps(check), [getExplanation, check]);
  const verdict = {
    text: `${formatCheckRatio(check)} ${check.pass ? '≤' : '>'} 1.00`,
    color: statusStyles[getRatioStatus(check.ratio)].color,
  };
  return (
    <BottomSheetScrollView>
      {!check.pass && (
        <View style={[sheetContentStyle, { paddingBottom: 0 }]}>
          <Banner
            tone="error"
            message={joinDetails(describeFailure(t, check), !check.cause && formatCheckValues(t, check))}
          />
        </View>
      )}
      <StepList tool={tool} steps={steps} verdict={check.cause ? undefined : verdict} />
      <View style={sheetContentStyle}>
        <Text variant="caption" color={colors.textMuted}>
          {`${t('stepUnits')} ${t('tapStep')}`}
        </Text>
        <Button
          variant="secondary"
          label={t('allMemberChecks', { member: formatMemberName(t, check.memberId) })}
          onPress={onShowMemberChecks}
        />
      </View>
    </BottomSheetScrollView>
  );
}

/** Shows the checks of `memberId`, or the steps of one of them, starting with `initialCheck` if it is given. */
export function CheckSheet({ memberId, initialCheck, onClose }) {
  const { tool, result, getExplanation } = useEditor();
  const { t } = useTranslation(tool);
  const [check, setCheck] = useState(initialCheck);
  const memberChecks = result.checks
    .filter((candidate) => candidate.memberId === memberId)
    .sort((first, second) => second.ratio - first.ratio);
  const groupId = (check ?? memberChecks[0])?.groupId;
  const sectionName = formatGroupSection(result.groups.find((group) => group.groupId === groupId));
  const showMemberChecks = () => setCheck(undefined);

  if (!check) {
    return (
      <Sheet
        isTall
        title={formatMemberName(t, memberId)}
        subtitle={joinDetails(groupId && formatGroupName(t, groupId), sectionName)}
        onClose={onClose}
      >
        <BottomSheetFlatList
          data={memberChecks}
          renderItem={({ item, index }) => (
            <CheckRow tool={tool} check={item} index={index} title={t(`check.${item.checkName}`)} onPress={setCheck} />
          )}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isTall
      title={formatCheckTitle(t, check)}
      subtitle={joinDetails(sectionName, check.combination)}
      accessory={<Badge status={getRatioStatus(check.ratio)} label={formatCheckRatio(check)} />}
      onBack={check === initialCheck ? undefined : showMemberChecks}
      onClose={onClose}
    >
      <CheckSteps tool={tool} check={check} getExplanation={getExplanation} onShowMemberChecks={showMemberChecks} />
    </Sheet>
  );
}
