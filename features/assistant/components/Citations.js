import { findClause } from '@saoek/engine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet, sheetContentStyle } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { colors, spacing } from '../../../constants/theme';
import { ContextChip } from './ContextChip';

/** Shows a chip for each of `clauseIds` that this version's registry knows. A chip opens the clause's summary. */
export function Citations({ clauseIds }) {
  const { t, i18n } = useTranslation('assistant');
  const [openClause, setOpenClause] = useState(null);
  const clauses = clauseIds.map(findClause).filter(Boolean);
  const formatName = ({ standard, number }) => `${standard[i18n.language]} · ${number}`;
  if (clauses.length === 0) return null;
  return (
    <View style={styles.citations}>
      {clauses.map((clause) => (
        <ContextChip
          key={clause.id}
          isActive
          label={formatName(clause)}
          testID="citation"
          onPress={() => setOpenClause(clause)}
        />
      ))}
      {openClause && (
        <Sheet title={formatName(openClause)} onClose={() => setOpenClause(null)}>
          <View style={sheetContentStyle}>
            <Text>{openClause.summary[i18n.language]}</Text>
            <Text variant="small" color={colors.textMuted}>
              {t('summaryNote')}
            </Text>
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  citations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
