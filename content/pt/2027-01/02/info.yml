title: "Uma nova autoridade"
start_date: "02/01/2027"
end_date: "08/01/2027"
