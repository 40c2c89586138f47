import { useEditor } from '../hooks/useEditor';

/** Renders the components that the screen put in the slot `name`, each with `props`. */
export function Slot({ name, ...props }) {
  return useEditor().slots[name].map((Component, index) => <Component key={index} {...props} />);
}
