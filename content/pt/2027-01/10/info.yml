title: "Vigiem"
start_date: "27/02/2027"
end_date: "05/03/2027"
