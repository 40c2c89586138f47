import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { validateInputs } from '@saoek/engine';
import { drawSection } from '@saoek/engine/diagrams/sectionDrawing.js';
import { createSectionRater } from '@saoek/engine/optimization/rateSections.js';
import { formatSectionName, getSection, listSectionIds } from '@saoek/engine/sections/library.js';
import { formatChange, formatNumber } from '@saoek/engine/utils/format.js';
import { useFormikContext } from 'formik';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoMatchesState } from '../../../../components/common/EmptyState';
import { OptionRow, PickerField } from '../../../../components/common/SelectField';
import { Sheet } from '../../../../components/common/Sheet';
import { Text } from '../../../../components/common/Text';
import { SearchField } from '../../../../components/common/TextField';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { DiagramSvg } from '../../../../components/diagram/DiagramSvg';
import { colors, spacing } from '../../../../constants/theme';
import { filterByQuery } from '../../../../utils/search';
import { RatioBar } from '../results/RatioBar';

export function SectionDrawing({ sectionId, size }) {
  return <DiagramSvg diagram={drawSection(sectionId, { width: size, height: size })} />;
}

/** Returns the mass and the nominal properties, in the centimetre units of Thai section tables. */
function describeSection(sectionId) {
  const { mass, nominal } = getSection(sectionId);
  const leastRadius = nominal.rz ?? Math.min(nominal.rx, nominal.ry);
  return [
    `${formatNumber(mass)} kg/m · A ${formatNumber(nominal.A / 1e2)} cm²`,
    `Ix ${formatNumber(nominal.Ix / 1e4)} cm⁴ · r ${formatNumber(leastRadius / 10)} cm`,
  ].join('\n');
}

const SectionRow = memo(function SectionRow({ tool, sectionId, isSelected, rater, onSelect }) {
  const { t } = useTranslation(tool);
  const option = {
    value: sectionId,
    label: formatSectionName(sectionId),
    description: describeSection(sectionId),
    leading: <SectionDrawing sectionId={sectionId} size={40} />,
  };
  const rating = useMemo(() => rater?.rateSection(sectionId), [rater, sectionId]);
  const ratingView = rating && (
    <View style={styles.rating}>
      <RatioBar check={{ ratio: rating.ratio }} />
      <Text variant="caption" color={colors.textSecondary}>
        {isSelected ? t('currentSection') : `${formatChange(rating.massChange)} ${t('unit.kg')}`}
      </Text>
    </View>
  );
  return <OptionRow option={option} isSelected={isSelected} trailing={ratingView} onSelect={onSelect} />;
});

/** Lists one family at a time, lightest passing section first. A search covers every family. */
function SectionList({ tool, families, value, rater, onSelect }) {
  const { t } = useTranslation(tool);
  const [query, setQuery] = useState('');
  const [family, setFamily] = useState(getSection(value).family);
  const isSearching = query.trim() !== '';
  const familyIds = useMemo(() => {
    const catalogIds = listSectionIds([family]);
    return rater ? rater.rankSections(catalogIds) : catalogIds;
  }, [family, rater]);
  const searchFamily = (candidate) =>
    filterByQuery(listSectionIds([candidate]), query, (sectionId) => `${sectionId} ${t(`family.${candidate}`)}`);
  const sectionIds = isSearching ? families.flatMap(searchFamily) : familyIds;
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('searchSections')} style={styles.search} />
      {!isSearching && families.length > 1 && (
        <UnderlineTabs
          tabs={families.map((id) => ({ id, label: t(`family.${id}`) }))}
          selectedId={family}
          onSelect={setFamily}
        />
      )}
      <BottomSheetFlatList
        key={family}
        ListHeaderComponent={
          rater && (
            <Text variant="caption" color={colors.textMuted} style={styles.note}>
              {t('ratingNote')}
            </Text>
          )
        }
        data={sectionIds}
        keyExtractor={(sectionId) => sectionId}
        renderItem={({ item }) => (
          <SectionRow tool={tool} rater={rater} sectionId={item} isSelected={item === value} onSelect={onSelect} />
        )}
        ListEmptyComponent={<NoMatchesState />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

/** While the draft is valid, each candidate shows its ratio and mass difference in the group `groupId`. */
function SectionSheet({ tool, groupId, title, onClose, ...listProps }) {
  const { values } = useFormikContext();
  const rater = useMemo(() => {
    const { inputs } = validateInputs(tool, values);
    return inputs && createSectionRater(tool, inputs, groupId);
  }, [tool, values, groupId]);
  return (
    <Sheet isTall title={title} subtitle={formatSectionName(listProps.value)} onClose={onClose}>
      <SectionList tool={tool} rater={rater} {...listProps} />
    </Sheet>
  );
}

export function SectionField({ tool, groupId, families, value, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectSection(sectionId) {
    setIsOpen(false);
    onChange(sectionId);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={formatSectionName(value)}
        leading={<SectionDrawing sectionId={value} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SectionSheet
          tool={tool}
          groupId={groupId}
          title={fieldProps.label}
          families={families}
          value={value}
          onSelect={selectSection}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'flex-end', gap: 2 },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
