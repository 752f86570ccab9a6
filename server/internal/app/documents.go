package app

import "aplomb/server/internal/httpapi"

func wireDocuments(*Core) (*httpapi.DocumentHandlers, error) {
	return &httpapi.DocumentHandlers{}, nil
}
