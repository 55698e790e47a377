def update_row(row, **attributes):
    type(row).objects.filter(id=row.id).update(**attributes)
    row.refresh_from_db()
