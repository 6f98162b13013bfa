import { getMockContext } from 'expo-router/testing-library';

import { canCall } from '@/core/api/operations';

import { modules } from './modules';
import { routeOperations } from './routeOperations';
import { tabNamesByRole } from './tabs';

test('the table has exactly the routes of app/(app)', () => {
  const routePaths = getMockContext('./app/(app)')
    .keys()
    .filter((file) => file !== './_layout.tsx')
    .map((file) => file.replace(/^\.\/|(\/_layout)?\.tsx$/g, ''));

  expect(Object.keys(routeOperations).sort()).toEqual(routePaths.sort());
});

test.each(Object.values(modules))('$route opens for each role that a menu offers it to', ({ route, roles }) => {
  const operation =
    routeOperations[route.slice(1)] ?? routeOperations[`${route.slice(1)}/index`] ?? routeOperations[`(tabs)${route}`];

  expect(roles.filter((role) => !canCall(role, operation))).toEqual([]);
});

test.each(Object.entries(tabNamesByRole))('%s may open each of its tabs', (role, tabNames) => {
  expect(tabNames.filter((name) => !canCall(role, routeOperations[`(tabs)/${name}`]))).toEqual([]);
});
