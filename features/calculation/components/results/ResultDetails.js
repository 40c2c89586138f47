import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bullet } from '../../../../components/common/Bullet';
import { Card } from '../../../../components/common/Card';
import { DataTable } from '../../../../components/common/DataTable';
import { ListRow } from '../../../../components/common/ListRow';
import { Sheet, sheetContentStyle } from '../../../../components/common/Sheet';
import { Text } from '../../../../components/common/Text';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { colors, spacing } from '../../../../constants/theme';
import { useEditor } from '../../hooks/useEditor';
import { formatReactionTable, formatTable, translateMessage } from '../../services/resultText';
import { StepList } from './StepList';

const COLUMN_WIDTH = { minimum: 62, maximum: 150, perCharacter: 8.5 };
const MAXIMUM_LISTED_SUPPORT_COUNT = 3;

/** Sizes each column from its longest cell. */
function FittedTable({ columns, rows }) {
  const fittedColumns = columns.map((column, index) => {
    const contentWidth = COLUMN_WIDTH.perCharacter * Math.max(...rows.map((row) => row[index].length)) + 2 * spacing.sm;
    return { ...column, width: Math.min(COLUMN_WIDTH.maximum, Math.max(COLUMN_WIDTH.minimum, contentWidth)) };
  });
  return <DataTable columns={fittedColumns} rows={rows} />;
}

function Heading({ children }) {
  return (
    <Text variant="label" weight={600} role="heading">
      {children}
    </Text>
  );
}

function Bullets({ items }) {
  return items.map((item) => (
    <Bullet key={item}>
      <Text color={colors.textSecondary}>{item}</Text>
    </Bullet>
  ));
}

/** A building with many supports shows one at a time, since it has a row for each of them in every load case. */
function Reactions({ tool, result }) {
  const { t } = useTranslation(tool);
  const supportIds = [...new Set(result.reactions.map((reaction) => reaction.supportId))];
  const [selectedId, selectSupport] = useState(supportIds[0]);
  const hasTabs = supportIds.length > MAXIMUM_LISTED_SUPPORT_COUNT;
  const reactions = result.reactions.filter(({ supportId }) => !hasTabs || supportId === selectedId);
  return (
    <View style={sheetContentStyle}>
      <Text variant="small" color={colors.textSecondary}>
        {t('reactionsNote')}
      </Text>
      {hasTabs && (
        <UnderlineTabs
          tabs={supportIds.map((id) => ({ id, label: id }))}
          selectedId={selectedId}
          onSelect={selectSupport}
        />
      )}
      <FittedTable {...formatReactionTable(t, reactions)} />
    </View>
  );
}

function Derivations({ tool, getExplanation }) {
  const { t } = useTranslation(tool);
  return getExplanation()
    .getDerivations()
    .map(({ name, steps, table }, index) => (
      <View key={index}>
        <View style={[sheetContentStyle, styles.derivation]}>
          <Heading>{t(`derivation.${name}`)}</Heading>
          {table && <FittedTable {...formatTable(t, table)} />}
        </View>
        {steps && <StepList tool={tool} steps={steps} />}
      </View>
    ));
}

function Assumptions({ tool, result }) {
  const { t } = useTranslation(tool);
  return (
    <View style={sheetContentStyle}>
      <Heading>{t('excludedChecks')}</Heading>
      <Bullets items={result.excludedChecks.map((key) => t(`excluded.${key}`))} />
      <Heading>{t('assumptions')}</Heading>
      <Bullets items={result.assumptions.map((message) => translateMessage(t, 'assumption', message))} />
    </View>
  );
}

const DETAILS = [
  { id: 'reactions', icon: 'arrow-up-outline', Content: Reactions },
  { id: 'derivations', icon: 'navigate-outline', Content: Derivations },
  { id: 'assumptions', icon: 'reader-outline', Content: Assumptions },
];

/** The rows that open the reactions, the load derivation and the assumptions. */
export function ResultDetails() {
  const { tool, result, getExplanation } = useEditor();
  const { t } = useTranslation(tool);
  const [openDetail, setOpenDetail] = useState(null);
  const details = DETAILS.filter(({ id }) => id !== 'reactions' || result.reactions.length > 0);
  const excluded = result.excludedChecks.map((key) => t(`excluded.${key}`)).join(', ');
  return (
    <Card isFlush>
      {details.map((detail, index) => (
        <ListRow
          key={detail.id}
          icon={detail.icon}
          title={t(`detail.${detail.id}`)}
          subtitle={detail.id === 'assumptions' && `${t('excludedChecks')}: ${excluded}`}
          hasDivider={index > 0}
          hasChevron
          testID={`detail-${detail.id}`}
          onPress={() => setOpenDetail(detail)}
        />
      ))}
      {openDetail && (
        <Sheet isTall title={t(`detail.${openDetail.id}`)} onClose={() => setOpenDetail(null)}>
          <BottomSheetScrollView contentContainerStyle={styles.sheetContent}>
            <openDetail.Content tool={tool} result={result} getExplanation={getExplanation} />
          </BottomSheetScrollView>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheetContent: { paddingBottom: spacing.lg },
  derivation: { paddingBottom: 0 },
});
