package offer

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"gorm.io/gorm"

	"aplomb/server/api"
	"aplomb/server/internal/apperror"
)

// subscriber is a user with their row of alert_subscriptions.
type subscriber struct {
	Email          string
	Phone          string
	Locale         api.Locale
	IsSubscribed   bool
	HasEmail       bool
	HasSms         bool
	HasPush        bool
	AvailableDate  string
	AvailableUntil int64
}

const addEarlierOffersSQL = `
	INSERT INTO offer_deliveries (user_id, offer_sequence, expires_at)
	SELECT u.id, o.sequence, s.available_until
	FROM users u
	JOIN alert_subscriptions s ON s.user_id = u.id
	JOIN job_offers o ON o.trade = u.trade AND o.published_at >= s.available_from AND o.published_at < s.available_until
	WHERE u.id = @user AND s.is_subscribed AND s.available_until > @now
		AND o.region IN (SELECT value FROM json_each(u.regions))
	ON CONFLICT DO NOTHING`

// GetSubscription returns the user's alert settings. AvailableDate is absent once that day has ended.
func (s *Service) GetSubscription(ctx context.Context, userID string) (api.Subscription, error) {
	user, err := getSubscriber(s.options.Database.Read(ctx), userID)
	if err != nil {
		return api.Subscription{}, err
	}
	subscription := api.Subscription{
		Subscribed:     user.IsSubscribed,
		Channels:       s.listChannels(user),
		IsSmsAvailable: s.options.SmsSender != nil,
	}
	if user.AvailableUntil > s.getNowMs() {
		subscription.AvailableDate = &user.AvailableDate
	}
	return subscription, nil
}

// PutSubscription replaces the user's alert settings. Unsubscribing is never refused.
func (s *Service) PutSubscription(ctx context.Context, userID string, write api.SubscriptionWrite) error {
	hasSms := slices.Contains(write.Channels, api.AlertChannelSms)
	if write.Subscribed && hasSms {
		if err := s.validateSmsChannel(ctx, userID); err != nil {
			return err
		}
	}
	return s.updateSubscription(ctx, userID, map[string]any{
		"is_subscribed": write.Subscribed,
		"has_email":     slices.Contains(write.Channels, api.AlertChannelEmail),
		"has_sms":       hasSms,
		"has_push":      slices.Contains(write.Channels, api.AlertChannelPush),
	})
}

// PutAvailability confirms or withdraws availability for the current day in write.TimeZone.
func (s *Service) PutAvailability(ctx context.Context, userID string, write api.AvailabilityWrite) error {
	if !write.Available {
		return s.updateSubscription(ctx, userID, map[string]any{"available_date": "", "available_from": 0, "available_until": 0})
	}
	location, err := time.LoadLocation(write.TimeZone)
	if err != nil || location == time.Local {
		return apperror.NewInvalidField("timeZone", "timeZone %q is not an IANA zone name", write.TimeZone)
	}
	now := s.options.Clock.Now().In(location)
	year, month, day := now.Date()
	return s.updateSubscription(ctx, userID, map[string]any{
		"available_date":  now.Format(time.DateOnly),
		"available_from":  time.Date(year, month, day, 0, 0, 0, 0, location).UnixMilli(),
		"available_until": time.Date(year, month, day+1, 0, 0, 0, 0, location).UnixMilli(),
	})
}

// PutPushToken attaches a push token to a session. Revoking the session removes it.
func (s *Service) PutPushToken(ctx context.Context, userID, sessionID, pushToken string) error {
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		return tx.Exec("UPDATE sessions SET push_token = ? WHERE id = ? AND user_id = ?", pushToken, sessionID, userID).Error
	})
}

// updateSubscription sets columns, then lists the day's earlier offers if the user now qualifies for them.
func (s *Service) updateSubscription(ctx context.Context, userID string, columns map[string]any) error {
	return s.options.Database.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Exec("INSERT INTO alert_subscriptions (user_id) VALUES (?) ON CONFLICT DO NOTHING", userID).Error; err != nil {
			return err
		}
		if err := tx.Table("alert_subscriptions").Where("user_id = ?", userID).Updates(columns).Error; err != nil {
			return err
		}
		return tx.Exec(addEarlierOffersSQL, sql.Named("user", userID), sql.Named("now", s.getNowMs())).Error
	})
}

func (s *Service) validateSmsChannel(ctx context.Context, userID string) error {
	if s.options.SmsSender == nil {
		return apperror.New(api.ErrorCodeSmsUnavailable, "channel sms is unavailable: the server has no SMS gateway").WithField("channels")
	}
	user, err := getSubscriber(s.options.Database.Read(ctx), userID)
	if err == nil && user.Phone == "" {
		return apperror.New(api.ErrorCodePhoneRequired, "channel sms requires a phone number in the profile").WithField("phone")
	}
	return err
}

func (s *Service) listChannels(user subscriber) []api.AlertChannel {
	channels := []api.AlertChannel{}
	if user.HasEmail {
		channels = append(channels, api.AlertChannelEmail)
	}
	// Without a gateway or a number, sms would make the app's next write of these channels fail.
	if user.HasSms && s.options.SmsSender != nil && user.Phone != "" {
		channels = append(channels, api.AlertChannelSms)
	}
	if user.HasPush {
		channels = append(channels, api.AlertChannelPush)
	}
	return channels
}

// getSubscriber returns not_found for a deleted account.
func getSubscriber(tx *gorm.DB, userID string) (subscriber, error) {
	var user subscriber
	result := tx.Raw(`
		SELECT u.email, u.phone, u.locale, s.is_subscribed, s.has_email, s.has_sms, coalesce(s.has_push, 1) AS has_push,
			s.available_date, s.available_until
		FROM users u LEFT JOIN alert_subscriptions s ON s.user_id = u.id
		WHERE u.id = ? AND u.email IS NOT NULL`, userID).Scan(&user)
	if result.Error == nil && result.RowsAffected == 0 {
		return user, apperror.New(api.ErrorCodeNotFound, "the account does not exist")
	}
	return user, result.Error
}
