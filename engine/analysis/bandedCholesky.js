// A pivot below this fraction of its diagonal term is zero to round-off.
const PIVOT_TOLERANCE = 1e-12;

/** Creates a zero symmetric matrix that stores the diagonal and `bandwidth` subdiagonals, row by row. */
export function createBandedMatrix(size, bandwidth) {
  return { size, bandwidth, values: new Float64Array(size * (bandwidth + 1)) };
}

/** Returns the index in `values` of the term (row, column) of the lower triangle. */
export function getTermIndex({ bandwidth }, row, column) {
  return (row + 1) * bandwidth + column;
}

export function addLowerTerm(matrix, row, column, value) {
  matrix.values[getTermIndex(matrix, row, column)] += value;
}

/** Overwrites `matrix` with its Cholesky factor. Returns the index of the first non-positive pivot, or -1. */
export function factorizeMatrix({ size, bandwidth, values }) {
  for (let row = 0; row < size; row += 1) {
    const rowOffset = (row + 1) * bandwidth;
    const firstColumn = row > bandwidth ? row - bandwidth : 0;
    for (let column = firstColumn; column <= row; column += 1) {
      const columnOffset = (column + 1) * bandwidth;
      const term = values[rowOffset + column];
      let remainder = term;
      for (let index = firstColumn; index < column; index += 1) {
        remainder -= values[rowOffset + index] * values[columnOffset + index];
      }
      if (column < row) values[rowOffset + column] = remainder / values[columnOffset + column];
      else if (remainder > PIVOT_TOLERANCE * Math.abs(term)) values[rowOffset + row] = Math.sqrt(remainder);
      else return row;
    }
  }
  return -1;
}

/** Overwrites the right-hand side `vector` with the solution, given a factorised matrix. */
export function solveFactorized({ size, bandwidth, values }, vector) {
  for (let row = 0; row < size; row += 1) {
    const rowOffset = (row + 1) * bandwidth;
    let remainder = vector[row];
    for (let column = row > bandwidth ? row - bandwidth : 0; column < row; column += 1) {
      remainder -= values[rowOffset + column] * vector[column];
    }
    vector[row] = remainder / values[rowOffset + row];
  }
  for (let row = size - 1; row >= 0; row -= 1) {
    const rowOffset = (row + 1) * bandwidth;
    const unknown = vector[row] / values[rowOffset + row];
    vector[row] = unknown;
    for (let column = row > bandwidth ? row - bandwidth : 0; column < row; column += 1) {
      vector[column] -= values[rowOffset + column] * unknown;
    }
  }
}
