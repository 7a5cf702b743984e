package backup

import (
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"regulars/server/internal/testdb"
)

var validUpload = Upload{Body: []byte(validSnapshot)}

func newBusyService(t *testing.T) *Service {
	service := NewService(nil)
	require.True(t, service.uploadSlots.TryAcquire(uploadSlotCount))
	return service
}

func TestUploadFailsWhenNoSlotIsReleased(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, err := newBusyService(t).SaveSnapshot(t.Context(), uuid.New(), validUpload, Precondition{})
		assert.ErrorIs(t, err, ErrBusy)
	})
}

func TestUploadProceedsWhenASlotIsReleased(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newBusyService(t)
		go func() {
			synctest.Wait()
			service.uploadSlots.Release(1)
		}()
		assert.NoError(t, service.acquireUploadSlot(t.Context()))
	})
}

func TestInvalidUploadReleasesItsSlot(t *testing.T) {
	service := NewService(nil)
	_, err := service.SaveSnapshot(t.Context(), uuid.New(), Upload{}, Precondition{})
	require.ErrorIs(t, err, ErrInvalidJSON)
	assert.True(t, service.uploadSlots.TryAcquire(uploadSlotCount))
}

func TestUploadForADeletedUserFails(t *testing.T) {
	_, err := NewService(testdb.Open(t)).SaveSnapshot(t.Context(), uuid.New(), validUpload, Precondition{})
	assert.ErrorIs(t, err, ErrUserNotFound)
}
