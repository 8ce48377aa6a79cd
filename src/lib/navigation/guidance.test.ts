import { buildFixesAlong, parsePath, replayGuidance, replayPath } from '@test/builders/navigation';

const ROUTE = '0,0 0,1000 150,1000 150,2000';

test('counts down to the next turn', () => {
  expect(replayPath(ROUTE)[80].nextManeuver).toMatchObject({
    kind: 'right',
    distanceM: expect.closeTo(200, 0),
  });
});

test('includes the turn after next when it is close', () => {
  expect(replayPath(ROUTE)[80].followingManeuver).toMatchObject({
    kind: 'left',
    distanceM: expect.closeTo(150, 0),
  });
});

test('omits the manoeuvre after next when it is far', () => {
  expect(replayPath(ROUTE)[105].followingManeuver).toBeNull();
});

test('leads to the finish after the last turn', () => {
  expect(replayPath(ROUTE)[200]).toMatchObject({
    nextManeuver: { kind: 'finish' },
    remainingM: expect.closeTo(150, 0),
  });
});

test('off route, the next turn is the nearest ahead', () => {
  expect(replayPath(ROUTE, '0,0 0,800 100,900 100,930').at(-1)).toMatchObject({
    status: 'offRoute',
    nextManeuver: { kind: 'left' },
  });
});

test('reports riding against the route', () => {
  expect(replayPath(ROUTE, '0,0 0,500 0,400').at(-1)?.status).toBe('wrongWay');
});

test('turning back early on an out-and-back route is not the wrong way', () => {
  const guidances = replayPath('0,0 0,3000 0,0', '0,0 0,1000 0,800');

  expect(guidances.map(({ status }) => status)).not.toContain('wrongWay');
});

test('arrives when the first fix after a gap is a standstill at the end', () => {
  const points = parsePath('0,0 0,500');
  const fixes = buildFixesAlong(points);

  const guidances = replayGuidance(points, [fixes[40], { ...fixes[50], speedMps: 0 }]);

  expect(guidances[1].status).toBe('arrived');
});

test('arrives within 25 m of the end', () => {
  const statuses = replayPath('0,0 0,500').map(({ status }) => status);

  expect(statuses.indexOf('arrived')).toBe(48);
});

test('stays arrived when the rider goes on past the end', () => {
  expect(replayPath('0,0 0,500', '0,0 0,800').at(-1)).toMatchObject({
    status: 'arrived',
    remainingM: 0,
  });
});

test('guides again when the rider begins another lap', () => {
  const loop = '0,0 0,400 400,400 400,0 0,0';

  expect(replayPath(loop, `${loop} 0,200`).at(-1)?.status).toBe('onRoute');
});
