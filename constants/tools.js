export const TOOLS = ['truss', 'peb', 'cellular', 'simple', 'foundation', 'boq', 'house'];

/** A project of this tool starts from the template screen, which also names it. */
export const TEMPLATE_TOOL = 'simple';
