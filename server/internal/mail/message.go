package mail

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"regulars/server/internal/auth"
)

var (
	//go:embed templates
	templateFiles embed.FS

	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign_in_code.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/sign_in_code.html.tmpl"))
)

type templateData struct {
	Code            string
	LifetimeMinutes int
}

func buildCodeMessage(sender, recipient, code string) (*gomail.Msg, error) {
	data := templateData{Code: code, LifetimeMinutes: int(auth.CodeLifetime.Minutes())}

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(code + " is your Regulars sign-in code")
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.From(sender),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
	if err != nil {
		return nil, fmt.Errorf("build sign-in message: %w", err)
	}
	return message, nil
}
