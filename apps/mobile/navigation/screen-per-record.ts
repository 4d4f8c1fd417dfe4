import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type Stack = StackNavigationState<ParamListBase>;

/** Another tab is still the same record. */
function recordOf(params: object | undefined): string {
  return JSON.stringify({ ...params, tab: undefined });
}

function showsAnotherRecord({ routes, index }: Stack, action: NavigationAction): boolean {
  if (action.type !== 'NAVIGATE') return false;
  const { name, params } = action.payload as { name: string; params?: object };
  const top = routes[index];
  return name !== 'Tabs' && name === top?.name && recordOf(params) !== recordOf(top.params);
}

/**
 * Going from one dog to another pushes a screen, where the default would swap its params. `getId`
 * does that too, but it also moves a buried screen to the top, which freezes a native stack.
 */
export function screenPerRecord<State extends Stack, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      router.getStateForAction(
        state,
        showsAnotherRecord(state, action) ? { ...action, type: 'PUSH' } : action,
        options,
      ),
  };
}
