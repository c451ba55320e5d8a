use crate::language::Language;

pub struct MailText {
    pub subject: String,
    pub body: String,
}

pub fn render_sign_in_mail(language: Language, code: &str) -> MailText {
    let (title, instructions, disclaimer) = match language {
        Language::En => (
            "Your Kerbline sign-in code",
            "Enter it in the app within 10 minutes. Don't share it with anyone.",
            "If you didn't ask for this code, you can ignore this email.",
        ),
        Language::Pl => (
            "Twój kod logowania do Kerbline",
            "Wpisz go w aplikacji w ciągu 10 minut. Nie udostępniaj go nikomu.",
            "Jeśli to nie Ty prosisz o kod, zignoruj tę wiadomość.",
        ),
        Language::De => (
            "Dein Kerbline-Anmeldecode",
            "Gib ihn innerhalb von 10 Minuten in der App ein. Teile ihn mit niemandem.",
            "Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.",
        ),
        Language::It => (
            "Il tuo codice di accesso a Kerbline",
            "Inseriscilo nell'app entro 10 minuti. Non condividerlo con nessuno.",
            "Se non hai richiesto questo codice, puoi ignorare questa email.",
        ),
        Language::Es => (
            "Tu código de acceso a Kerbline",
            "Introdúcelo en la app en un plazo de 10 minutos. No lo compartas con nadie.",
            "Si no has solicitado este código, puedes ignorar este correo.",
        ),
    };
    MailText {
        subject: format!("{title}: {code}"),
        body: format!("{title}:\n\n{code}\n\n{instructions}\n\n{disclaimer}\n"),
    }
}
