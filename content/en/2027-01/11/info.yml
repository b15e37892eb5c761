title: "The Table and the Garden"
start_date: "06/03/2027"
end_date: "12/03/2027"
