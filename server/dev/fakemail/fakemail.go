// Package fakemail is an in-memory mailer for development, tests and the benchmark.
package fakemail

import (
	"context"
	"fmt"
	"io"
	"slices"
	"sync"
)

// Message is a recorded sign-in code.
type Message struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

// Mailer records and prints codes instead of sending them. It is safe for concurrent use.
type Mailer struct {
	output   io.Writer
	mutex    sync.Mutex
	messages []Message
}

// NewMailer returns a Mailer that prints each code to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output}
}

// SendCode implements auth.Mailer.
func (m *Mailer) SendCode(_ context.Context, email, code string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.messages = append(m.messages, Message{Email: email, Code: code})
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", email, code)
	return err
}

// FindLastMessage returns the newest message to email, or to any address if email is empty.
func (m *Mailer) FindLastMessage(email string) (Message, bool) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for _, message := range slices.Backward(m.messages) {
		if email == "" || message.Email == email {
			return message, true
		}
	}
	return Message{}, false
}
