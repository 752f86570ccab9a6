package userfiles

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFailedWriteKeepsPreviousFileAndLeavesNoOther(t *testing.T) {
	t.Parallel()
	store := NewStore(t.TempDir())
	_, err := store.Write("user", "photos", "a.jpg", strings.NewReader("first"))
	require.NoError(t, err)

	_, err = store.Write("user", "photos", "a.jpg", io.MultiReader(strings.NewReader("second"), iotest.ErrReader(assert.AnError)))

	require.ErrorIs(t, err, assert.AnError)
	paths, err := filepath.Glob(filepath.Join(store.root, "user", "photos", "*"))
	require.NoError(t, err)
	require.Len(t, paths, 1)
	content, err := os.ReadFile(paths[0])
	require.NoError(t, err)
	assert.Equal(t, "first", string(content))
}

func TestUserIDMustBeAPlainName(t *testing.T) {
	t.Parallel()
	store := NewStore(t.TempDir())
	for _, userID := range []string{"", ".", "..", "a/b"} {
		assert.ErrorContains(t, store.RemoveUser(userID), "not a plain file name")
	}
}
