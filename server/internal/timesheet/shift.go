package timesheet

import "gorm.io/gorm"

// ListShifts is ListEntries with only ID, Date, Start, End and EmployerKey set.
// It is about three times as fast, because it decodes no entry.
func ListShifts(tx *gorm.DB, filter EntryFilter) (shifts []StoredEntry, err error) {
	query := selectEntries(tx, filter.UserID, filter.StartDate, filter.EndDate).
		Select("record_id, entry_date, content ->> 'start' AS start, content ->> 'end', employer_key").
		Where("? IN ('', employer_key)", filter.EmployerKey).Order("entry_date, start, record_id")
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		var shift StoredEntry
		if err := rows.Scan(&shift.ID, &shift.Date, &shift.Start, &shift.End, &shift.EmployerKey); err != nil {
			return nil, err
		}
		shifts = append(shifts, shift)
	}
	return shifts, rows.Err()
}
