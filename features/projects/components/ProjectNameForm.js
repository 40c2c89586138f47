import { useTranslation } from 'react-i18next';
import { NameForm } from '../../../components/common/NameForm';
import { MAXIMUM_NAME_LENGTH, projectNameSchema } from '../services/projectRepository';

/** `formProps` are those of `NameForm`. */
export function ProjectNameForm(formProps) {
  const { t } = useTranslation('projects');

  function findError(name) {
    const issue = projectNameSchema.safeParse(name).error?.issues[0];
    return issue && t(issue.message, { maximum: MAXIMUM_NAME_LENGTH });
  }

  return <NameForm label={t('name')} findError={findError} selectTextOnFocus {...formProps} />;
}
