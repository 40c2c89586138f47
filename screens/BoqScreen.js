import { QueryState } from '../components/common/QueryState';
import { BoqEditor } from '../features/boq/components/BoqEditor';
import { useItems } from '../features/boq/hooks/useEstimate';

export function BoqScreen({ project }) {
  return (
    <QueryState query={useItems(project.id)}>{(items) => <BoqEditor project={project} items={items} />}</QueryState>
  );
}
