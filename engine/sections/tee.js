/**
 * Returns the properties of the tee of overall `depth` that a cut through the web of an I-section leaves. Fillets are
 * ignored. `centroid` is measured from the stem tip, and `S` is the elastic modulus to that tip.
 */
export function createTee({ bf, tf, tw }, depth) {
  const stemDepth = depth - tf;
  const flangeArea = bf * tf;
  const stemArea = stemDepth * tw;
  const A = flangeArea + stemArea;
  const centroid = (flangeArea * (depth - tf / 2) + (stemArea * stemDepth) / 2) / A;
  const Ix =
    flangeArea * (tf ** 2 / 12 + (depth - tf / 2 - centroid) ** 2) +
    stemArea * (stemDepth ** 2 / 12 + (centroid - stemDepth / 2) ** 2);
  // The plastic neutral axis halves the area. It lies in the flange unless the stem is the larger part.
  const Z =
    flangeArea >= stemArea
      ? stemArea * (stemDepth / 2 + tf) + (flangeArea * tf) / 2 - A ** 2 / (4 * bf)
      : flangeArea * (tf / 2 + stemDepth) + (stemArea * stemDepth) / 2 - A ** 2 / (4 * tw);
  return {
    shape: 'tee',
    bf,
    tf,
    tw,
    depth,
    A,
    centroid,
    Ix,
    Iy: (flangeArea * bf ** 2 + stemArea * tw ** 2) / 12,
    J: (flangeArea * tf ** 2 + stemArea * tw ** 2) / 3,
    S: Ix / centroid,
    Z,
    flangeSlenderness: bf / (2 * tf),
    webSlenderness: depth / tw,
  };
}

/** Returns `createTee` with the `effectiveDepth` between the centroids of the two equal tees of a beam. */
export function createOpeningTee(section, beamDepth, teeDepth) {
  const tee = createTee(section, teeDepth);
  return { ...tee, effectiveDepth: beamDepth - 2 * (teeDepth - tee.centroid) };
}
