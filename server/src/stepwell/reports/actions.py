from stepwell.sync.context import ActionHandlers

ACTION_HANDLERS: ActionHandlers = {}
