import { blurPlane } from './filters.js';
import { createPlane, multiplyPlanes, type Plane } from './plane.js';

/** At each pixel, the filtered value is `offset + red * R + green * G + blue * B`. */
export interface LinearColorModel {
  red: Plane;
  green: Plane;
  blue: Plane;
  offset: Plane;
}

export interface GuidedFilterOptions {
  radius: number;
  /** Color variance below this value does not count as an edge. */
  regularization: number;
}

/**
 * Fits `input` in each window as a linear function of the `guide` channels (the guided filter of
 * He, Sun and Tang). The coefficients are smooth, so they also apply to a larger copy of the guide.
 */
export function fitGuidedFilter(
  guide: readonly Plane[],
  input: Plane,
  { radius, regularization }: GuidedFilterOptions,
): LinearColorModel {
  const planes = [...guide, input];
  const means = planes.map((plane) => blurPlane(plane, radius).values);
  const computeCovariance = (first: number, second: number, addend = 0): Float32Array => {
    const [meanX, meanY] = [means[first], means[second]];
    const { values } = blurPlane(multiplyPlanes(planes[first], planes[second]), radius);
    for (let index = 0; index < values.length; index++)
      values[index] += addend - meanX[index] * meanY[index];
    return values;
  };
  const [rr, gg, bb] = [0, 1, 2].map((channel) =>
    computeCovariance(channel, channel, regularization),
  );
  const [rg, rb, gb] = [computeCovariance(0, 1), computeCovariance(0, 2), computeCovariance(1, 2)];
  const target = [0, 1, 2].map((channel) => computeCovariance(channel, 3));

  // Cramer's rule on the 3 x 3 normal equations.
  const columns = [
    [rr, rg, rb],
    [rg, gg, gb],
    [rb, gb, bb],
  ];
  const determinants = computeDeterminants(columns);
  const [red, green, blue] = columns.map((_, channel) => {
    const numerators = computeDeterminants(columns.with(channel, target));
    return createPlane(input, (index) => numerators[index] / determinants[index]);
  });
  const offset = createPlane(
    input,
    (index) =>
      means[3][index] -
      red.values[index] * means[0][index] -
      green.values[index] * means[1][index] -
      blue.values[index] * means[2][index],
  );
  return {
    red: blurPlane(red, radius),
    green: blurPlane(green, radius),
    blue: blurPlane(blue, radius),
    offset: blurPlane(offset, radius),
  };
}

function computeDeterminants([[a, b, c], [d, e, f], [g, h, i]]: Float32Array[][]): Float64Array {
  const determinants = new Float64Array(a.length);
  for (let n = 0; n < a.length; n++) {
    determinants[n] =
      a[n] * (e[n] * i[n] - f[n] * h[n]) -
      b[n] * (d[n] * i[n] - f[n] * g[n]) +
      c[n] * (d[n] * h[n] - e[n] * g[n]);
  }
  return determinants;
}
