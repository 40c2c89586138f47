import { formatSectionName } from '@saoek/engine/sections/library.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTableRowStyle, TableHeader } from '../../../components/common/DataTable';
import { ListRow } from '../../../components/common/ListRow';
import { SectionDrawing } from '../../calculation/components/form/SectionField';
import { useEditor } from '../../calculation/hooks/useEditor';

/** Names the steel of each member group, and says in everyday words where it goes. */
export function MemberSummary() {
  const { tool, result } = useEditor();
  const { t } = useTranslation(tool);
  return (
    <View>
      <TableHeader title={t('memberSummary')} />
      {result.groups.map(({ groupId, sectionId }, index) => (
        <ListRow
          key={groupId}
          leading={<SectionDrawing sectionId={sectionId} size={32} />}
          title={`${t(`group.${groupId}`)} · ${formatSectionName(sectionId)}`}
          subtitle={t(`groupDescription.${groupId}`)}
          style={getTableRowStyle(index)}
        />
      ))}
    </View>
  );
}
