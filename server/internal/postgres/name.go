package postgres

import "context"

// GetName returns the name of the connected database.
func (d *Database) GetName(ctx context.Context) (string, error) {
	var name string
	err := d.orm.WithContext(ctx).Raw("SELECT current_database()").Scan(&name).Error
	return name, wrapError("get database name", err)
}
