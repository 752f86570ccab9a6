package app

import (
	"context"
	"errors"
	"time"

	"aplomb/server/internal/account"
	"aplomb/server/internal/backup"
)

const (
	// The delay keeps the first run away from the burst of syncs that follows a restart.
	firstMaintenanceDelay = 10 * time.Minute
	maintenanceInterval   = 24 * time.Hour
)

// RunMaintenance removes expired sessions and codes, unreferenced photos, unlisted reports and what remains of deleted accounts.
func (c *Core) RunMaintenance(ctx context.Context) error {
	return errors.Join(
		c.Auth.RemoveExpired(ctx),
		c.Photos.RemoveUnreferenced(ctx),
		c.Reports.RemoveUnlisted(ctx),
		account.NewRemover(c.Database, c.Config.DataDirectory).RemoveRemainingFiles(ctx),
		backup.RemoveExpiredReplacements(c.Config.DataDirectory, c.Clock.Now()),
		c.Database.TruncateLog(ctx),
	)
}

func (a *App) startMaintenance(ctx context.Context) {
	ctx, a.stopMaintenance = context.WithCancel(context.WithoutCancel(ctx))
	a.maintenance.Go(func() {
		for delay := firstMaintenanceDelay; ; delay = maintenanceInterval {
			select {
			case <-ctx.Done():
				return
			case <-time.After(delay):
			}
			if err := a.Core.RunMaintenance(ctx); err != nil && ctx.Err() == nil {
				a.Core.Logger.Error("maintenance failed", "error", err)
			}
		}
	})
}
