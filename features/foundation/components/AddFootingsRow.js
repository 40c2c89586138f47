import { useNavigation } from '@react-navigation/native';
import { SOURCE_TOOLS } from '@saoek/engine/calculators/foundation/sourceLoads.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { colors } from '../../../constants/theme';
import { useDatabase, useListQuery } from '../../../hooks/useRecords';
import { showToast } from '../../../hooks/useToast';
import { yieldToUi } from '../../../utils/scheduling';
import { useEditor } from '../../calculation/hooks/useEditor';
import { translateMessage } from '../../calculation/services/resultText';
import { createLinkedFoundation, describeLinkError, findLinkedFoundationId } from '../services/loadLink';

function FootingsRow({ project }) {
  const { t } = useTranslation('foundation');
  const database = useDatabase();
  const navigation = useNavigation();
  const { data: foundationId } = useListQuery('projects', { linkedTo: project.id }, () =>
    findLinkedFoundationId(database, project.id),
  );

  async function findOrCreateFoundation() {
    await yieldToUi();
    return (
      (await findLinkedFoundationId(database, project.id)) ?? createLinkedFoundation(database, project, t('nameSuffix'))
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: findOrCreateFoundation,
    onSuccess: (projectId) => navigation.navigate('Project', { projectId }, { pop: true }),
    onError: (error) => showToast({ message: translateMessage(t, '', describeLinkError(error)) }),
  });
  const action = foundationId ? 'openFootings' : 'addFootings';
  return (
    <Card isFlush>
      <ListRow
        leading={<ToolIcon tool="foundation" width={34} />}
        title={t(`${action}.title`)}
        subtitle={t(`${action}.subtitle`)}
        color={colors.primary}
        trailing={isPending && <Spinner />}
        hasChevron={!isPending}
        disabled={isPending}
        testID="add-footings"
        onPress={() => mutate()}
      />
    </Card>
  );
}

/** Under a fresh truss, PEB or Simple Structure result: creates its foundation, or opens the one that it has. */
export function AddFootingsRow() {
  const { project, tool, isFresh } = useEditor();
  return isFresh && SOURCE_TOOLS.includes(tool) ? <FootingsRow project={project} /> : null;
}
