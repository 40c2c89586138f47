/** `t` reads the house namespace. */
export function formatHouseTitle(t, house) {
  return `${t(`style.${house.style}`)} · ${t('storeys', { count: house.storeys })}`;
}

/** Returns the parameters that the title leaves out, apart from the note. */
export function formatHouseDetails(t, house) {
  return [
    t('bedrooms', { count: house.bedrooms }),
    t('bathrooms', { count: house.bathrooms }),
    t('roofSummary', { type: t(`roofType.${house.roofType}`), color: t(`color.${house.roofColor}`).toLowerCase() }),
    t('wallSummary', { color: t(`color.${house.wallColor}`) }),
  ].join(' · ');
}
