import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../components/common/SelectField';
import { Sheet } from '../../../components/common/Sheet';
import { ToolIcon } from '../../../components/common/ToolIcon';
import { TEMPLATE_TOOL, TOOLS } from '../../../constants/tools';
import { useDatabase } from '../../../hooks/useRecords';
import { createProject } from '../services/projectRepository';
import { ProjectNameForm } from './ProjectNameForm';

/** Returns `baseName`, numbered if a project already has that name. */
function suggestName(baseName, projects) {
  const names = new Set(projects.map((project) => project.name));
  let name = baseName;
  for (let number = 2; names.has(name); number += 1) name = `${baseName} ${number}`;
  return name;
}

/** Asks for the tool, unless `initialTool` is set, and then for the name. */
export function NewProjectSheet({ initialTool, projects, onOpenTemplate, onCreated, onClose }) {
  const { t } = useTranslation('projects');
  const database = useDatabase();
  const [tool, setTool] = useState(initialTool);

  if (!tool) {
    const describeTool = (value) => ({
      value,
      label: t(`tool.${value}.name`),
      description: t(`tool.${value}.description`),
      leading: <ToolIcon tool={value} />,
    });
    return (
      <Sheet title={t('newProject')} subtitle={t('chooseTool')} onClose={onClose}>
        {TOOLS.map((value) => (
          <OptionRow
            key={value}
            option={describeTool(value)}
            isSelected={false}
            onSelect={value === TEMPLATE_TOOL ? onOpenTemplate : setTool}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('newProject')}
      subtitle={t(`tool.${tool}.name`)}
      onBack={initialTool ? undefined : () => setTool(undefined)}
      onClose={onClose}
    >
      <ProjectNameForm
        initialName={suggestName(t(`tool.${tool}.name`), projects)}
        submitLabel={t('create')}
        onSubmit={async (name) => onCreated(await createProject(database, { tool, name }))}
      />
    </Sheet>
  );
}
