from dataclasses import dataclass

from stepwell.config import Settings
from stepwell.providers.language_model import ChatCompletionsModel, LanguageModel
from stepwell.providers.mail import SmtpMailer
from stepwell.providers.media import MediaStore
from stepwell.providers.ocr_pool import OcrPool
from stepwell.providers.oidc import IdentityProviders
from stepwell.providers.solver_pool import SolverPool


@dataclass(frozen=True)
class Providers:
    """Everything outside the database that services call. Each entry point builds one."""

    identity_providers: IdentityProviders
    language_model: LanguageModel
    mailer: SmtpMailer
    media_store: MediaStore
    ocr_pool: OcrPool
    solver_pool: SolverPool

    async def close(self) -> None:
        await self.language_model.close()
        self.ocr_pool.close()
        self.solver_pool.close()


def create_providers(settings: Settings) -> Providers:
    return Providers(
        identity_providers=IdentityProviders(settings),
        language_model=ChatCompletionsModel(settings),
        mailer=SmtpMailer(settings),
        media_store=MediaStore(settings.media_url),
        ocr_pool=OcrPool(settings.ocr_worker_count),
        solver_pool=SolverPool(settings.solver_worker_count),
    )
