import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/Button';
import { ScreenHeader } from '../../../components/common/Screen';
import { ProjectActionsSheet } from './ProjectActionsSheet';

/** The header of a project's editor, with its menu. */
export function ProjectHeader({ project, detail, extraActions = [], hasBorder }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const closingActions = extraActions.map((action) => ({
    ...action,
    onPress: () => {
      closeMenu();
      action.onPress();
    },
  }));
  return (
    <>
      <ScreenHeader
        title={project.name}
        subtitle={`${t(`tool.${project.tool}.name`)} · ${detail}`}
        hasBorder={hasBorder}
        onBack={navigation.goBack}
      >
        <IconButton icon="ellipsis-horizontal" label={t('actions')} onPress={() => setIsMenuOpen(true)} />
      </ScreenHeader>
      {isMenuOpen && (
        <ProjectActionsSheet
          project={project}
          extraActions={closingActions}
          onDeleted={navigation.goBack}
          onClose={closeMenu}
        />
      )}
    </>
  );
}
