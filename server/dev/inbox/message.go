package inbox

import (
	"encoding/base64"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
	"net/textproto"
	"strings"
	"time"
)

// Message is a received email, decoded.
type Message struct {
	ID      string
	To      string
	Subject string
	Text    string
	HTML    string
	// Headers has canonical keys, such as Message-Id.
	Headers     map[string]string
	ReceivedAt  time.Time
	Attachments []Attachment
}

// Attachment is a decoded file.
type Attachment struct {
	FileName    string
	ContentType string
	Data        []byte
}

func parseMessage(recipient string, content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	message := Message{To: recipient, Headers: map[string]string{}, ReceivedAt: time.Now()}
	for name := range parsed.Header {
		if message.Headers[name], err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get(name)); err != nil {
			return Message{}, err
		}
	}
	message.Subject = message.Headers["Subject"]
	err = message.addPart(textproto.MIMEHeader(parsed.Header), "", parsed.Body)
	return message, err
}

func (m *Message) addPart(header textproto.MIMEHeader, fileName string, body io.Reader) error {
	mediaType, parameters, err := mime.ParseMediaType(header.Get("Content-Type"))
	if err != nil {
		return err
	}
	if strings.HasPrefix(mediaType, "multipart/") {
		return m.addParts(multipart.NewReader(body, parameters["boundary"]))
	}
	// multipart.Reader decodes quoted-printable itself, but not base64.
	if header.Get("Content-Transfer-Encoding") == "base64" {
		body = base64.NewDecoder(base64.StdEncoding, body)
	}
	data, err := io.ReadAll(body)
	switch {
	case fileName != "":
		m.Attachments = append(m.Attachments, Attachment{FileName: fileName, ContentType: mediaType, Data: data})
	case mediaType == "text/html":
		m.HTML = string(data)
	default:
		m.Text = strings.ReplaceAll(string(data), "\r\n", "\n")
	}
	return err
}

func (m *Message) addParts(reader *multipart.Reader) error {
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := m.addPart(part.Header, part.FileName(), part); err != nil {
			return err
		}
	}
}
