import { getCalculator } from '@saoek/engine';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';

const GENERAL_SUGGESTIONS = [
  { id: 'wind', icon: 'navigate-outline' },
  { id: 'combinations', icon: 'layers-outline' },
  { id: 'buckling', icon: 'git-commit-outline' },
];

function listProjectSuggestions({ tool }) {
  return [
    { id: 'explain', icon: 'list-outline', intent: 'explain' },
    ...(getCalculator(tool).sizing ? [{ id: 'economize', icon: 'flash-outline' }] : []),
    { id: 'excluded', icon: 'eye-off-outline' },
  ];
}

/** Introduces the assistant with questions about `project`, or general ones. `onSelect` receives the request. */
export function Suggestions({ project, onSelect }) {
  const { t } = useTranslation('assistant');
  const suggestions = project ? listProjectSuggestions(project) : GENERAL_SUGGESTIONS;
  return (
    <View>
      <EmptyState icon="sparkles-outline" title={t('intro.title')} message={t('intro.message')} />
      <Card isFlush>
        {suggestions.map(({ id, icon, intent }, index) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`suggestion.${id}`)}
            testID={`suggestion-${id}`}
            hasDivider={index > 0}
            hasChevron
            onPress={() => onSelect({ question: t(`suggestion.${id}`), intent, projectId: project?.id })}
          />
        ))}
      </Card>
    </View>
  );
}
