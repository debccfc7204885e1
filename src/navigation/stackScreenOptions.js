// Options of both stacks. Screens draw their own header.
export const STACK_SCREEN_OPTIONS = { headerShown: false, animation: 'ios_from_right' }
