contact: Contact us
privacy:
  title: Privacy Policy
  sections:
    In short:
      - Stepwell keeps only what it needs to help you study. There are no adverts and no tracking, and we never sell your data. You can delete your account in Settings at any time.
    What we keep:
      - "Your account: your e-mail address, language, time zone, reminder time and when you joined. If you use Apple or Google to sign in, we also keep the ID that they give us for you. We do not ask for your name, age, school or location."
      - "Your questions: the cropped photo, the text that we read from it, the text that you sent and the solution. We remove location and camera details from photos."
      - Your messages to the AI tutor and its replies, and your essay prompts with their results. We do not keep an essay draft, apart from the lines that the feedback quotes.
      - "Your progress: practice answers, review cards, papers, study plan, quests, streak and how many scans, messages and papers you used each day."
      - Problems that you report, with the content that each report is about.
      - "Your subscription: its plan, status, end date and order number. The store takes the payment, so we never see card details."
      - To stop misuse, we count requests for up to a day under a scrambled form (a hash) of your e-mail address or IP address. Our logs hold no questions, messages, e-mail addresses or sign-in codes.
    Who else handles it:
      - Questions that our own solver cannot answer, tutor messages, essay requests and sometimes a cropped photo go to the AI model server chosen by the operator of this service. Your e-mail address and account ID are not sent with them. Leave personal details out of what you write or photograph.
      - Our mail server receives your e-mail address to deliver your sign-in code. Apple or Google know that you signed in if you choose them.
      - A content reviewer can read what you report.
      - If crash reporting is switched on, Sentry receives the type of error, where in the app's code it happened, and your phone's model and system version. Like any server, it sees the IP address that a report comes from. It receives nothing that you wrote, and no photos or e-mail address.
    On your phone:
      - Your history, review cards, practice sets, papers and drafts are stored on your phone so that they work offline. Signing out removes them. The camera is used only when you scan a question, and the daily reminder is created on your phone.
    How long we keep it:
      - We keep your data until you delete it. Deleting a question also removes its photo. Photos that you never solve, expired codes and old daily counts are removed automatically.
      - Deleting your account signs you out everywhere and clears that phone at once. Your account, questions, photos and progress are removed from our server within 30 days, usually within a day. A subscription's order number stays, with no link to you, so that you can restore the purchase. It is removed 90 days after the subscription ends.
    If you are under 18:
      - Read this page with a parent or guardian. In some countries they must agree before you use Stepwell. You or they can write to us to see, correct or delete your data.
terms:
  title: Terms of Use
  sections:
    Stepwell is a learning aid:
      - Use it to understand a method. The work that you hand in must be your own. Follow your school's rules on AI, and never use Stepwell in a test unless your teacher allows it. Stepwell does not write essays.
    Answers can be wrong:
      - Text recognition and AI make mistakes. We tell you when an answer is uncertain, but we cannot promise that every step is right. Verify anything important.
    Your account:
      - Stepwell is for students aged 11 and over. If you are under 18, ask a parent or guardian before you sign up or buy anything. Use an e-mail address of your own, and never share a sign-in code.
    Fair use:
      - Do not send anything illegal or harmful, or other people's personal details. Do not try to get round the daily limits or disrupt the service. We may close an account that does.
      - What you write and photograph stays yours. You allow us to store and process it only to provide Stepwell to you.
    Stepwell Plus:
      - Plus raises your daily limits. There is no free trial. You pay the store when you buy, and the plan renews until you cancel it in your store account. After cancelling, you keep Plus until the end of the period that you paid for. The store handles refunds.
      - Deleting the app or your account does not cancel a subscription. When Plus ends, you keep all your work on the free plan.
    Changes and your rights:
      - Stepwell may change or be unavailable at times. The current terms are always on this page. You can stop using Stepwell and delete your account whenever you like. Nothing here limits your rights under the law where you live.
