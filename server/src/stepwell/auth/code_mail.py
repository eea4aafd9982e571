from dataclasses import dataclass
from email.message import EmailMessage

from stepwell.locales import Locale


@dataclass(frozen=True)
class MailTemplate:
    subject: str
    body: str


CODE_MAIL_TEMPLATES = {
    Locale.EN: MailTemplate(
        subject="{code} is your Stepwell code",
        body=(
            "Your Stepwell sign-in code is:\n\n{code}\n\n"
            "It works once, for {minutes} minutes. Never share it with anyone.\n\n"
            "If you did not ask for a code, you can ignore this e-mail.\n"
        ),
    ),
    Locale.ZH_HANS: MailTemplate(
        subject="{code} 是你的步步通验证码",
        body=(
            "你的步步通登录验证码是：\n\n{code}\n\n"
            "验证码 {minutes} 分钟内有效，只能使用一次。请不要告诉任何人。\n\n"
            "如果这不是你本人的操作，请忽略这封邮件。\n"
        ),
    ),
    Locale.ZH_HANT: MailTemplate(
        subject="{code} 是你的步步通驗證碼",
        body=(
            "你的步步通登入驗證碼是：\n\n{code}\n\n"
            "驗證碼 {minutes} 分鐘內有效，只能使用一次。請不要告訴任何人。\n\n"
            "如果你沒有索取驗證碼，請忽略這封信。\n"
        ),
    ),
}


def build_code_message(email: str, code: str, minutes: int, locale: Locale) -> EmailMessage:
    template = CODE_MAIL_TEMPLATES[locale]
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = template.subject.format(code=code)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(template.body.format(code=code, minutes=minutes))
    message["Content-Language"] = locale.value
    return message
