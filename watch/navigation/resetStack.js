/** Replaces the stack with Home and the route `name`, so that Back skips the flow that has just finished. */
export const resetStack = (navigation, name, params) =>
  navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name, params }] });
