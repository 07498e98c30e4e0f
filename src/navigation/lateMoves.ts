import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type Stack<Action extends NavigationAction> = Router<StackNavigationState<ParamListBase>, Action>;

const removals = ['GO_BACK', 'POP_TO', 'REPLACE'];

/**
 * A form closes itself when its save is answered. If the person has moved on by then, the stack
 * would close or replace the screen that they are on now.
 */
export const ignoreLateMoves = <Action extends NavigationAction>(
  router: Stack<Action>,
): Partial<Stack<Action>> => ({
  getStateForAction(state, action, options) {
    const late = action.source !== undefined && action.source !== state.routes[state.index]?.key;
    return late && removals.includes(action.type)
      ? state
      : router.getStateForAction(state, action, options);
  },
});
