// A palette maps the role of a diagram primitive to its `color`, line `width`, optional `dash`, and `fill`.
import { colors } from './theme';

/** Returns a role, its thin and hairline variants, which secondary members and purlins use, and its solid variant. */
function defineMemberRoles(roleColors) {
  return Object.fromEntries(
    Object.entries(roleColors).flatMap(([role, color]) => [
      [role, { color, width: 3, fill: `${color}26` }],
      [`${role}Thin`, { color, width: 1.6, fill: `${color}26` }],
      [`${role}Hairline`, { color, width: 0.6 }],
      [`${role}Solid`, { color, width: 1, fill: color }],
    ]),
  );
}

/** Returns the role of a footing in each status. `fill` replaces the tint of its outline. */
function defineFootingRoles(statusColors, fill) {
  return Object.fromEntries(
    Object.entries(statusColors).map(([status, color]) => [
      `${status}Footing`,
      { color, width: 1.5, fill: fill ?? `${color}1F` },
    ]),
  );
}

const light = {
  ...defineMemberRoles({
    pass: colors.pass,
    warning: colors.warning,
    fail: colors.fail,
    tension: colors.primary,
    compression: '#7C3AED',
  }),
  ...defineFootingRoles({ pass: colors.pass, warning: colors.warning, fail: colors.fail, unchecked: colors.textMuted }),
  gridLine: { color: colors.fieldBorder, width: 1, dash: '7 3 1 3' },
  column: { color: colors.text, width: 0, fill: colors.text },
  pile: { color: colors.textSecondary, width: 1, fill: `${colors.fieldBorder}B3` },
  rebar: { color: colors.primary, width: 1.6 },
  rebarThin: { color: colors.primary, width: 0.8 },
  background: { color: colors.card, width: 0, fill: colors.card },
  member: { color: colors.text, width: 2.5, fill: colors.tableHeader },
  plate: { color: colors.text, width: 1.2, fill: colors.tableHeader },
  secondaryMember: { color: colors.primary, width: 1.4 },
  outline: { color: colors.textSecondary, width: 1 },
  guide: { color: colors.fieldBorder, width: 1 },
  joint: { color: colors.text, width: 1.2, fill: colors.card },
  support: { color: colors.textMuted, width: 1 },
  dimension: { color: colors.textMuted, width: 1 },
  label: { color: colors.textSecondary, width: 1 },
  load: { color: colors.warning, width: 1.2, fill: colors.warning },
  cursor: { color: colors.textMuted, width: 1, dash: '3 3' },
  web: { color: colors.textSecondary, width: 1.2, fill: colors.border },
  opening: { color: colors.textSecondary, width: 1, fill: colors.card },
  infill: { color: colors.textSecondary, width: 1, dash: '2 3', fill: colors.fieldBorder },
  cut: { color: colors.primary, width: 1.6 },
  section: { color: colors.primary, width: 1.2 },
  axial: { color: '#7C3AED', width: 1.4, fill: '#7C3AED22' },
  shear: { color: '#0E7490', width: 1.4, fill: '#0E749022' },
  moment: { color: colors.primary, width: 1.4, fill: '#2563EB22' },
  ratio: { color: colors.textSecondary, width: 1.4, fill: `${colors.textSecondary}22` },
  deflection: { color: '#BE185D', width: 1.4, fill: '#BE185D1A' },
};

const blueprint = {
  ...light,
  ...defineMemberRoles({ pass: '#4ADE80', warning: '#FBBF24', fail: '#F87171' }),
  ...defineFootingRoles(
    { pass: '#4ADE80', warning: '#FBBF24', fail: '#F87171', unchecked: colors.onNavyMuted },
    colors.navyPanel,
  ),
  selectedFooting: { color: colors.onNavy, width: 1.5, fill: colors.primary },
  emptyPoint: { color: '#8395AE', width: 1, fill: colors.navy },
  gridLine: { color: '#51627A', width: 1, dash: '7 3 1 3' },
  column: { color: colors.onNavy, width: 0, fill: colors.onNavy },
  pile: { color: colors.onNavy, width: 1 },
  background: { color: colors.navy, width: 0, fill: colors.navy },
  member: { color: colors.onNavy, width: 2.5, fill: colors.navyPanel },
  plate: { color: colors.onNavy, width: 1.2, fill: `${colors.onNavyAccent}40` },
  secondaryMember: { color: colors.onNavyAccent, width: 1.4 },
  outline: { color: colors.onNavy, width: 1 },
  guide: { color: '#51627A', width: 1 },
  joint: { color: colors.onNavy, width: 1.2, fill: colors.navy },
  support: { color: colors.onNavyMuted, width: 1 },
  dimension: { color: '#8395AE', width: 1 },
  label: { color: colors.onNavy, width: 1 },
  web: { color: colors.onNavy, width: 1.2, fill: '#33455F' },
  opening: { color: colors.onNavyAccent, width: 1, fill: colors.navy },
  infill: { color: colors.onNavyAccent, width: 1, dash: '2 3', fill: '#51627A' },
  load: { color: '#FBBF24', width: 1.2, fill: '#FBBF24' },
};

export const diagramPalettes = { light, blueprint };
