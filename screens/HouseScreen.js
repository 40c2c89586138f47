import { QueryState } from '../components/common/QueryState';
import { HouseEditor } from '../features/house/components/HouseEditor';
import { listRenderings } from '../features/house/services/renderingRepository';
import { useListQuery } from '../hooks/useRecords';

export function HouseScreen({ project }) {
  const query = useListQuery('renderings', { projectId: project.id }, (database) =>
    listRenderings(database, project.id),
  );
  return (
    <QueryState query={query}>{(renderings) => <HouseEditor project={project} renderings={renderings} />}</QueryState>
  );
}
