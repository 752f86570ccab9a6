package apptest

import (
	"time"

	"gorm.io/gorm"
)

// InsertAvailableWorkers adds electricians in Estrie who take offers on three channels, far faster than the API can.
func InsertAvailableWorkers(tx *gorm.DB, workerCount int, availableUntil time.Time) error {
	err := tx.Exec(`
		WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
		INSERT INTO users (id, email, profile, created_at)
		SELECT lower(hex(randomblob(18))), 'seeded' || n || '@example.com',
			json_object('trade', 'electrician', 'regions', json_array('quebec', 'estrie'), 'phone', format('+1514%07d', n)), 0
		FROM numbers`, workerCount).Error
	if err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO alert_subscriptions (user_id, is_subscribed, has_email, has_sms, available_until)
		SELECT id, 1, 1, 1, ? FROM users WHERE email LIKE 'seeded%'`, availableUntil.UnixMilli()).Error
}
