from typing import Literal

from stepwell.accounts.schemas import AccountUpdate
from stepwell.accounts.service import update_account
from stepwell.sync.context import ActionContext, ActionHandlers


class UpdateAccountAction(AccountUpdate):
    kind: Literal["account.update"]


async def apply_account_update(context: ActionContext, action: UpdateAccountAction) -> None:
    update_account(context.user, action, context.now)


ACTION_HANDLERS: ActionHandlers = {UpdateAccountAction: apply_account_update}
