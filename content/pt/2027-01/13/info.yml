title: "Ele ressuscitou"
start_date: "20/03/2027"
end_date: "26/03/2027"
