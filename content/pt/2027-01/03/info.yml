title: "Sementes e solos"
start_date: "09/01/2027"
end_date: "15/01/2027"
