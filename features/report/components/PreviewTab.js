import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { QueryState } from '../../../components/common/QueryState';
import { screenContentStyle } from '../../../components/common/Screen';
import { SwitchField } from '../../../components/common/SwitchField';
import { colors, spacing } from '../../../constants/theme';
import { useServices } from '../../../hooks/useServices';
import { joinDetails } from '../../calculation/services/resultText';
import { useReportPreview } from '../hooks/useReport';

function StaleNotice({ projects }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      <EmptyState icon="refresh-outline" title={t('outOfDate')} message={t('staleMessage')}>
        {projects.map(({ id, name }) => (
          <Button
            key={id}
            variant="secondary"
            label={t('openProject', { name })}
            onPress={() => navigation.navigate('Project', { projectId: id }, { pop: true })}
          />
        ))}
      </EmptyState>
    </ScrollView>
  );
}

function DocumentPreview({ project, chapters, options, onEditOptions }) {
  const { t } = useTranslation('report');
  const { HtmlView } = useServices();
  const query = useReportPreview(project.id, chapters, options);
  const pageCount = query.data && t('pageCount', { total: query.data.pageCount });
  return (
    <>
      <ListRow
        icon="options-outline"
        title={joinDetails(t(`detail.${options.detail}`), t(`language.${options.language}`), pageCount)}
        subtitle={project.site && project.owner ? undefined : t('addSiteAndOwner')}
        hasChevron
        onPress={onEditOptions}
        style={styles.bar}
      />
      <View style={styles.document}>
        <QueryState query={query}>
          {({ html }) => <HtmlView html={html} accessibilityLabel={t('previewLabel')} style={styles.document} />}
        </QueryState>
      </View>
    </>
  );
}

/** `chapters` are those that the report prints, and `linkedProjects` are the other projects that it can include. */
export function PreviewTab({ project, chapters, linkedProjects, options, onChangeOptions, onEditOptions }) {
  const { t } = useTranslation('report');
  const staleProjects = chapters.filter((chapter) => chapter.isStale).map((chapter) => chapter.project);
  return (
    <>
      {linkedProjects.length > 0 && (
        <SwitchField
          label={t('includeLinked', { total: linkedProjects.length })}
          testID="include-linked"
          value={options.isCombined}
          onChange={(isCombined) => onChangeOptions({ isCombined })}
          style={styles.bar}
        />
      )}
      {staleProjects.length > 0 ? (
        <StaleNotice projects={staleProjects} />
      ) : (
        <DocumentPreview project={project} chapters={chapters} options={options} onEditOptions={onEditOptions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  document: { flex: 1, backgroundColor: colors.border },
});
