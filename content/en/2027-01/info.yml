title: "Following Jesus in Mark"
description: "Thirteen weeks through the shortest Gospel, from the Jordan to the empty tomb, asking who Jesus is and what it means to walk behind Him."
human_date: "January – March 2027"
start_date: "26/12/2026"
end_date: "26/03/2027"
credits:
  - name: "An independent study"
    value: "Model-written (by AI) for Berea. This is not the official Adult Sabbath School Bible Study Guide."
