// Package backup stores one snapshot for each user.
package backup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

const (
	uploadSlotCount = 4
	// uploadSlotTimeout leaves time to respond before the app aborts, after 10 s without progress.
	uploadSlotTimeout = 5 * time.Second
)

// Expected failures. Their messages contain no snapshot data.
var (
	ErrInvalidGzip        = errors.New("body must be exactly one complete gzip member")
	ErrInvalidJSON        = errors.New("snapshot must be exactly one JSON object")
	ErrInvalidUpdatedAt   = errors.New("snapshot must have an updatedAt property in RFC 3339 format")
	ErrSnapshotTooLarge   = fmt.Errorf("decompressed snapshot exceeds %d bytes", maxSnapshotBytes)
	ErrSnapshotNotFound   = errors.New("account has no snapshot")
	ErrPreconditionFailed = errors.New("stored snapshot does not satisfy the precondition")
	ErrUserNotFound       = errors.New("account was deleted during the upload")
	ErrBusy               = errors.New("all upload slots are in use")
)

// Snapshot is a validated backup in its stored form.
type Snapshot struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	GzipContent []byte
	// Checksum is the hexadecimal SHA-256 of GzipContent.
	Checksum string
	// SnapshotUpdatedAt is the app's updatedAt. GORM would overwrite a field named UpdatedAt.
	SnapshotUpdatedAt time.Time
}

// Precondition restricts a write. At most one field is set; the zero value is unconditional.
type Precondition struct {
	// Checksum requires a stored snapshot with this checksum.
	Checksum string
	// MustNotExist requires that no snapshot is stored.
	MustNotExist bool
}

// Service validates, stores and loads snapshots.
type Service struct {
	db          *gorm.DB
	uploadSlots *semaphore.Weighted
}

// NewService returns a Service that stores snapshots in db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, uploadSlots: semaphore.NewWeighted(uploadSlotCount)}
}

// SaveSnapshot replaces the user's snapshot and returns its checksum. It does not retain upload.Body.
func (s *Service) SaveSnapshot(ctx context.Context, userID uuid.UUID, upload Upload, precondition Precondition) (string, error) {
	// The slot also covers the write, for which the driver makes several copies of the content.
	if err := s.acquireUploadSlot(ctx); err != nil {
		return "", err
	}
	defer s.uploadSlots.Release(1)

	snapshot, err := parseUpload(upload)
	if err != nil {
		return "", err
	}
	snapshot.UserID = userID

	result := writeSnapshot(s.db.WithContext(ctx), &snapshot, precondition)
	switch {
	case errors.Is(result.Error, gorm.ErrForeignKeyViolated):
		return "", ErrUserNotFound
	case result.Error != nil:
		return "", fmt.Errorf("save snapshot for user_id=%s: %w", userID, result.Error)
	case result.RowsAffected == 0:
		return "", ErrPreconditionFailed
	}
	return snapshot.Checksum, nil
}

// LoadSnapshot returns the user's snapshot, or ErrSnapshotNotFound.
func (s *Service) LoadSnapshot(ctx context.Context, userID uuid.UUID) (Snapshot, error) {
	var snapshot Snapshot
	err := s.db.WithContext(ctx).Take(&snapshot, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Snapshot{}, ErrSnapshotNotFound
	}
	if err != nil {
		return Snapshot{}, fmt.Errorf("load snapshot for user_id=%s: %w", userID, err)
	}
	return snapshot, nil
}

func (s *Service) acquireUploadSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, uploadSlotTimeout)
	defer cancel()
	if err := s.uploadSlots.Acquire(ctx, 1); err != nil {
		return ErrBusy
	}
	return nil
}

// writeSnapshot checks the precondition and writes in one statement, which affects no row if the
// precondition fails.
func writeSnapshot(db *gorm.DB, snapshot *Snapshot, precondition Precondition) *gorm.DB {
	switch {
	case precondition.Checksum != "":
		return db.Select("gzip_content", "checksum", "snapshot_updated_at").
			Where("user_id = ? AND checksum = ?", snapshot.UserID, precondition.Checksum).
			Updates(snapshot)
	case precondition.MustNotExist:
		return db.Clauses(clause.OnConflict{DoNothing: true}).Create(snapshot)
	default:
		return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(snapshot)
	}
}
