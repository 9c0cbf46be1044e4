import { fitWithinEdge, getCropRectangle } from './photoGeometry';

describe('fitWithinEdge', () => {
  it('scales the long edge down to maxEdgePx', () => {
    expect(fitWithinEdge({ width: 3024, height: 4032 }, 1600)).toEqual({
      width: 1200,
      height: 1600,
    });
  });

  it('does not enlarge a smaller image', () => {
    expect(fitWithinEdge({ width: 800, height: 600 }, 1600)).toEqual({ width: 800, height: 600 });
  });
});

describe('getCropRectangle', () => {
  it('converts fractions to pixels', () => {
    const rectangle = getCropRectangle(
      { width: 200, height: 100 },
      { x: 0.1, y: 0.2, width: 0.5, height: 0.5 },
    );

    expect(rectangle).toEqual({ originX: 20, originY: 20, width: 100, height: 50 });
  });

  it('stays inside the image when the origin and the size both round up', () => {
    const rectangle = getCropRectangle(
      { width: 101, height: 101 },
      { x: 0.5, y: 0.5, width: 0.5, height: 0.5 },
    );

    expect(rectangle).toEqual({ originX: 51, originY: 51, width: 50, height: 50 });
  });
});
