import type { Scene } from '../support/scene';

export const scenes: Scene[] = [{ name: 'not-found', role: 'admin', path: '/no-such-screen' }];
