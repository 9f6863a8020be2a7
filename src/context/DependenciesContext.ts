import type { AppDependencies } from '../services/dependencies';
import type { TokenManager } from '../services/tokens';
import { createRequiredContext } from './createRequiredContext';

export interface Dependencies extends AppDependencies {
  tokens: TokenManager;
}

export const [DependenciesContext, useDependencies] =
  createRequiredContext<Dependencies>('DependenciesContext');
