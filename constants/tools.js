export const TOOLS = ['truss', 'peb', 'cellular', 'simple', 'foundation', 'boq', 'house'];
