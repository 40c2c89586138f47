import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { drawSection } from '@saoek/engine/diagrams/sectionDrawing.js';
import { formatSectionName, getSection, listSectionIds } from '@saoek/engine/sections/library.js';
import { formatNumber } from '@saoek/engine/utils/format.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../../components/common/EmptyState';
import { OptionRow, PickerField } from '../../../../components/common/SelectField';
import { Sheet } from '../../../../components/common/Sheet';
import { SearchField } from '../../../../components/common/TextField';
import { UnderlineTabs } from '../../../../components/common/UnderlineTabs';
import { DiagramSvg } from '../../../../components/diagram/DiagramSvg';
import { spacing } from '../../../../constants/theme';
import { filterByQuery } from '../../../../utils/search';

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

function SectionRow({ sectionId, isSelected, onSelect }) {
  const option = {
    value: sectionId,
    label: formatSectionName(sectionId),
    description: describeSection(sectionId),
    leading: <SectionDrawing sectionId={sectionId} size={40} />,
  };
  return <OptionRow option={option} isSelected={isSelected} onSelect={onSelect} />;
}

/** Lists one family at a time. A search covers every family. */
function SectionList({ tool, families, value, onSelect }) {
  const { t } = useTranslation(tool);
  const [query, setQuery] = useState('');
  const [family, setFamily] = useState(getSection(value).family);
  const isSearching = query.trim() !== '';
  const sectionIds = (isSearching ? families : [family]).flatMap((candidate) =>
    filterByQuery(listSectionIds([candidate]), query, (sectionId) => `${sectionId} ${t(`family.${candidate}`)}`),
  );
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
        data={sectionIds}
        keyExtractor={(sectionId) => sectionId}
        renderItem={({ item }) => <SectionRow sectionId={item} isSelected={item === value} onSelect={onSelect} />}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')} />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

export function SectionField({ tool, families, value, onChange, name: _name, ...fieldProps }) {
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
        <Sheet isTall title={fieldProps.label} subtitle={formatSectionName(value)} onClose={() => setIsOpen(false)}>
          <SectionList tool={tool} families={families} value={value} onSelect={selectSection} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.xs },
});
